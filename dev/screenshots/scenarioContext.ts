import path from 'node:path';

import type { Browser, Locator, Page } from 'playwright-core';

import type { User } from '@/domain/entities/user';
import { createI18n } from '@/i18n/createI18n';
import type { TFunction } from 'i18next';

import type { AdminServices } from '../../functions/src/initializeAdmin';
import { PORTS } from '../backend/addresses';
import { ROOT_DIRECTORY } from '../backend/paths';
import { TEST_PASSWORD } from '../testLogins';

export const PREVIEW_ORIGIN = `http://localhost:${PORTS.metro}`;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const ACTION_TIMEOUT_MS = Number(process.env.QUERY_TIMEOUT_MS ?? 60_000);
const BUNDLE_TIMEOUT_MS = 600_000;
const ANIMATION_DURATION_MS = 600;
/** Chromium and the Firestore SDK log each refused or offline request, which scenarios cause on purpose. */
const FAILED_REQUEST_PATTERN = /^Failed to load resource|RPC_ERROR HTTP error has no status/;

export const VARIANTS = {
  light: { colorScheme: 'light', language: 'en', locale: 'en-GB', viewport: { width: 390, height: 844 } },
  dark: { colorScheme: 'dark', language: 'en', locale: 'en-GB', viewport: { width: 390, height: 844 } },
  german: { colorScheme: 'light', language: 'de', locale: 'de-DE', viewport: { width: 320, height: 640 } },
  'large-text': {
    colorScheme: 'light',
    language: 'en',
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
  },
} as const;
export type VariantName = keyof typeof VARIANTS;

type Role = Parameters<Page['getByRole']>[0];

export interface ScenarioContext {
  admin: AdminServices;
  page: Page;
  /** Translates in the language of the variant, so that one scenario drives all variants. */
  t: TFunction;
  /** Loads `route` as after a restart of the app. */
  openApp: (route?: string) => Promise<void>;
  /** Opens the app, signs in and waits for the first sync. */
  signIn: (user: User) => Promise<void>;
  /** Cuts off the backend. The bundle stays reachable, so `openApp` works offline. */
  setOffline: (isOffline: boolean) => Promise<void>;
  /** Clicks the visible control with this accessible name, the topmost if there are several. */
  press: (name: string | RegExp, role?: Role) => Promise<void>;
  /** Clicks the control whose accessible name starts with `prefix`, such as a list row or a counted segment. */
  pressByPrefix: (prefix: string, role?: Role) => Promise<void>;
  /** Opens the select field `label` and chooses `optionName`. */
  selectOption: (label: string, optionName: string) => Promise<void>;
  fillField: (label: string, text: string) => Promise<void>;
  /** Waits until a visible element contains `text`. */
  waitForText: (text: string | RegExp) => Promise<void>;
  /** Centers the visible element that contains `text` in its scroll view. */
  scrollToText: (text: string | RegExp) => Promise<void>;
  /** Takes a screenshot, after waiting for `expectedText` if it is given. */
  capture: (name: string, expectedText?: string | RegExp) => Promise<void>;
}

/** The default export of each module in `scenarios/`. It seeds the data that it needs. */
export type Scenario = (context: ScenarioContext) => Promise<void>;

/** Makes `navigator.onLine` follow a flag that survives a reload. */
const ONLINE_OVERRIDE_SCRIPT = `Object.defineProperty(navigator, 'onLine', { get: () => sessionStorage.isOffline !== 'true' })`;

function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

function createContext(
  page: Page,
  admin: AdminServices,
  scenarioName: string,
  variantName: VariantName,
): ScenarioContext {
  const { t } = createI18n(VARIANTS[variantName].language);
  const isBackendUrl = ({ protocol, port }: URL): boolean =>
    protocol === 'http:' && port !== String(PORTS.metro);
  const findText = (text: string | RegExp): Locator => page.getByText(text).filter({ visible: true }).last();
  const context: ScenarioContext = {
    admin,
    page,
    t,
    async openApp(route = '/') {
      await page.goto(PREVIEW_ORIGIN + route, { timeout: BUNDLE_TIMEOUT_MS });
    },
    async signIn({ email }) {
      await context.openApp();
      await context.fillField(t('auth.email'), email);
      await context.fillField(t('auth.password'), TEST_PASSWORD);
      await context.press(t('auth.signIn'));
      await page.getByRole('button', { name: t('sync.pill.synced'), exact: true }).waitFor();
    },
    async setOffline(isOffline) {
      if (isOffline) await page.route(isBackendUrl, (route) => route.abort('internetdisconnected'));
      else await page.unroute(isBackendUrl);
      await page.evaluate(
        `sessionStorage.isOffline = ${String(isOffline)}; dispatchEvent(new Event('${isOffline ? 'offline' : 'online'}'))`,
      );
    },
    press: (name, role = 'button') =>
      page.getByRole(role, { name, exact: true }).filter({ visible: true }).last().click(),
    pressByPrefix: (prefix, role) => context.press(new RegExp(`^${escapeRegExp(prefix)}`), role),
    async selectOption(label, optionName) {
      await context.press(label);
      await context.press(optionName, 'radio');
    },
    fillField: (label, text) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text),
    waitForText: (text) => findText(text).waitFor(),
    scrollToText: (text) => findText(text).evaluate((element) => element.scrollIntoView({ block: 'center' })),
    async capture(name, expectedText) {
      if (expectedText) await context.waitForText(expectedText);
      await page.mouse.move(0, 0);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, variantName, `${scenarioName}-${name}.png`),
      });
    },
  };
  return context;
}

/** Runs `scenario` in a new browser profile, and returns its failure and the page's console errors. */
export async function runScenario(
  browser: Browser,
  admin: AdminServices,
  {
    scenario,
    scenarioName,
    variantName,
  }: { scenario: Scenario; scenarioName: string; variantName: VariantName },
): Promise<string[]> {
  const { language, ...pageOptions } = VARIANTS[variantName];
  const page = await browser.newPage({ ...pageOptions, permissions: ['geolocation'], deviceScaleFactor: 2 });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.addInitScript(ONLINE_OVERRIDE_SCRIPT);
  if (variantName === 'large-text') await page.addInitScript({ path: path.join(__dirname, 'scaleFonts.js') });
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !FAILED_REQUEST_PATTERN.test(message.text()))
      errors.push(message.text());
  });
  const context = createContext(page, admin, scenarioName, variantName);
  try {
    await scenario(context);
  } catch (error) {
    errors.push(error instanceof Error ? (error.stack ?? error.message) : String(error));
    await context.capture('failure');
  }
  await page.close();
  return errors;
}
