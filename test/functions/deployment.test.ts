import { build } from 'esbuild';

import { ROOT_DIRECTORY } from '../../dev/backend/paths';
import deployManifest from '../../functions/package.json';
import { getProductionConfig } from '../../functions/src/productionConfig';
import rootManifest from '../../package.json';

async function analyzeBundle(entryPoint) {
  const { metafile } = await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPoint],
    outfile: 'bundle.mjs',
    bundle: true,
    format: 'esm',
    packages: 'external',
    metafile: true,
    write: false,
  });
  return metafile.outputs['bundle.mjs'];
}

test("the deploy manifest lists each imported package in the root manifest's version", async () => {
  const rootVersions = { ...rootManifest.dependencies, ...rootManifest.devDependencies };
  const packageNames = (await analyzeBundle('functions/src/index.ts')).imports
    .filter(({ path }) => !path.startsWith('node:'))
    .map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)[0]);

  expect(deployManifest.dependencies).toMatchObject(
    Object.fromEntries(packageNames.map((name) => [name, rootVersions[name]])),
  );
});

test('the production entry exports the functions that the dev entry exports', async () => {
  const productionBundle = await analyzeBundle('functions/src/index.ts');
  const devBundle = await analyzeBundle('dev/functions/index.ts');

  expect(productionBundle.exports).toEqual(devBundle.exports);
});

describe('getProductionConfig', () => {
  function getConfig(variables) {
    jest.replaceProperty(process, 'env', {
      FIREBASE_CONFIG: '{"projectId":"demo-housing"}',
      KEYROUND_REGION: 'europe-west3',
      MEDIA_SIGNING_KEY: 'signing-key',
      SMTP_URL: 'smtps://mail.example',
      OIDC_CLIENT_SECRET: 'client-secret',
      ...variables,
    });
    return getProductionConfig();
  }

  afterEach(() => jest.restoreAllMocks());

  test('derives the origin of links from the project and the region', () => {
    expect(getConfig({}).functionsOrigin).toBe('https://europe-west3-demo-housing.cloudfunctions.net');
  });

  test('has no identity provider without an issuer', () => {
    expect(getConfig({ OIDC_ISSUER_URL: '' }).identityProvider).toBeNull();
  });

  test('allows an identity provider only HTTPS and the URL of the released app', () => {
    expect(
      getConfig({ OIDC_ISSUER_URL: 'https://login.example', OIDC_CLIENT_ID: 'keyround' }).identityProvider,
    ).toEqual({
      issuerUrl: 'https://login.example',
      clientId: 'keyround',
      clientSecret: 'client-secret',
      appUrlPattern: /^keyround:\/\/sso-callback$/,
      clientExtensions: [],
    });
  });
});
