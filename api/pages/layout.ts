import { html, type Markup } from "@wagday/core";

/** The frame of every page that the API serves. It loads nothing from anywhere. */
export const page = (title: string, body: Markup): string =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Wagday</title>
        <style>
          :root {
            color-scheme: light dark;
            --page: #ffffff;
            --text: #1d1d1d;
            --soft: #535353;
            --accent: #067023;
            --row: #f3f1eb;
            --warm: #fbe8db;
            --on-warm: #7a3e1d;
          }
          @media (prefers-color-scheme: dark) {
            :root {
              --page: #1d1d1d;
              --text: #ffffff;
              --soft: #cfcfcf;
              --accent: #87b396;
              --row: #33322f;
              --warm: #43302a;
              --on-warm: #f2a897;
            }
          }
          * {
            box-sizing: border-box;
          }
          body {
            margin: 0;
            background: var(--page);
            color: var(--text);
            font:
              16px/1.5 Poppins,
              system-ui,
              sans-serif;
            overflow-wrap: anywhere;
          }
          main {
            max-width: 560px;
            margin: auto;
            padding: 48px 20px;
          }
          h1 {
            margin: 4px 0 16px;
            font-size: 28px;
            line-height: 1.3;
          }
          h2 {
            margin: 28px 0 4px;
            font-size: 18px;
          }
          a,
          .brand {
            color: var(--accent);
            font-weight: 600;
          }
          .soft {
            color: var(--soft);
            font-size: 14px;
          }
          .card,
          .notice {
            margin: 12px 0;
            padding: 16px 20px;
            border-radius: 22px;
            background: var(--row);
          }
          .notice {
            background: var(--warm);
            color: var(--on-warm);
          }
          .code {
            font:
              600 28px/1.3 ui-monospace,
              monospace;
            letter-spacing: 4px;
            text-align: center;
          }
          input {
            width: 100%;
            margin-top: 4px;
            padding: 13px 16px;
            border: 1.5px solid var(--soft);
            border-radius: 16px;
            background: none;
            color: inherit;
            font: inherit;
          }
          .button {
            display: block;
            width: 100%;
            margin: 16px 0;
            padding: 16px;
            border: 0;
            border-radius: 20px;
            background: #077d27;
            color: #ffffff;
            font:
              600 18px/24px Poppins,
              system-ui,
              sans-serif;
            text-align: center;
            text-decoration: none;
            cursor: pointer;
          }
          .destructive {
            background: #d13d3d;
          }
        </style>
      </head>
      <body>
        <main>
          <div class="brand">Wagday</div>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`.markup;
