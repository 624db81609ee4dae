import { BRAND_MARK_PATH } from '@/domain/brandMark';
import type { Language } from '@/domain/primitives';
import { html, type Html } from '@/domain/reports/html';

const STYLE_SHEET = `
  :root { color-scheme: light dark; --page: #F6F6F6; --card: #FFFFFF; --text: #252525; --secondary: #6D6D6D;
    --primary: #0065F4; --on-primary: #FFFFFF; --danger: #82181A; --danger-tint: #FDEDED; --header: #0065F4; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #121212; --card: #1E1E1E; --text: #FFFFFF; --secondary: #B0B0B0;
      --primary: #3996FF; --on-primary: #07244E; --danger: #F5A6A6; --danger-tint: #2C0B0B; --header: #0B4AA8; }
  }
  * { box-sizing: border-box; margin: 0; }
  body { background: var(--page); color: var(--text); font: 1rem/1.5 Inter, system-ui, sans-serif; }
  header { display: flex; justify-content: center; align-items: center; gap: 12px; padding: 40px 16px 60px;
    border-radius: 0 0 32px 32px; background: linear-gradient(135deg, var(--header) 10%, #0A2A5E);
    color: #FFFFFF; font-size: 1.5rem; font-weight: 700; }
  main { width: min(420px, 100% - 32px); margin: -20px auto 24px; padding: 24px 20px; border-radius: 16px;
    background: var(--card); box-shadow: 0 4px 16px rgba(0, 0, 0, 0.12); }
  main, form { display: grid; gap: 16px; }
  h1 { font-size: 1.375rem; line-height: 1.3; }
  p { color: var(--secondary); }
  #hint { margin-top: -8px; font-size: 0.875rem; }
  [role=alert] { padding: 12px 16px; border-radius: 16px; background: var(--danger-tint); color: var(--danger); }
  label { display: grid; gap: 8px; font-size: 0.875rem; font-weight: 600; }
  input { width: 100%; min-height: 52px; padding: 0 16px; border: 1px solid #888888; border-radius: 16px;
    background: none; color: inherit; font-family: inherit; font-size: 1rem; }
  input[readonly] { border-color: transparent; background: var(--page); }
  button, a { display: grid; place-items: center; min-height: 52px; margin-top: 4px; border: 0; border-radius: 26px;
    background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 600;
    text-decoration: none; cursor: pointer; }
  button:active, a:active { opacity: 0.65; }
  :focus-visible { outline: 2px solid var(--primary); outline-offset: 1px; }
`;

/** A self-contained page in the look of the app. */
export function renderPage(language: Language, title: string, content: Html): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Keyround</title>
        <style>
          ${{ markup: STYLE_SHEET }}
        </style>
      </head>
      <body>
        <header>
          <svg aria-hidden="true" width="36" height="36" viewBox="0 0 100 100">
            <path fill="currentColor" fill-rule="evenodd" d="${BRAND_MARK_PATH}" />
          </svg>
          Keyround
        </header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`.markup;
}
