import { defineSecret, defineString, projectID } from 'firebase-functions/params';

import { getDeployedOrigin } from '@/domain/functionsOrigin';
import { SINGLE_SIGN_ON_CALLBACK_PATH } from '@/domain/signIn';

import type { IdentityProviderConfig, ServerConfig } from './dependencies';

export const region = defineString('KEYROUND_REGION');
const mailFromAddress = defineString('MAIL_FROM_ADDRESS');
const issuerUrl = defineString('OIDC_ISSUER_URL', { default: '' });
const clientId = defineString('OIDC_CLIENT_ID', { default: '' });

const mediaSigningKey = defineSecret('MEDIA_SIGNING_KEY');
const smtpUrl = defineSecret('SMTP_URL');
// A declared secret must exist at deployment. Without OIDC_ISSUER_URL its value is never read.
const clientSecret = defineSecret('OIDC_CLIENT_SECRET');
export const secrets = [mediaSigningKey, smtpUrl, clientSecret];

function getIdentityProviderConfig(): IdentityProviderConfig | null {
  if (issuerUrl.value() === '') return null;
  return {
    issuerUrl: issuerUrl.value(),
    clientId: clientId.value(),
    clientSecret: clientSecret.value(),
    appUrlPattern: new RegExp(`^keyround://${SINGLE_SIGN_ON_CALLBACK_PATH}$`),
    clientExtensions: [],
  };
}

export function getProductionConfig(): ServerConfig {
  return {
    functionsOrigin: getDeployedOrigin(projectID.value(), region.value()),
    mediaSigningKey: mediaSigningKey.value(),
    smtpUrl: smtpUrl.value(),
    mailFromAddress: mailFromAddress.value(),
    identityProvider: getIdentityProviderConfig(),
  };
}
