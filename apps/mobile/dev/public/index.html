<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone-wide column. The transform also confines the fixed-position sheets to it. */
      @media (min-width: 600px) {
        html {
          background: #3a3a3c;
        }
        body {
          width: 400px;
          margin: 0 auto !important;
          transform: translateZ(0);
        }
      }
      /* Inter, where installed, stands in for the phone's system font. */
      * {
        font-family: Inter, system-ui, sans-serif !important;
        letter-spacing: -0.011em;
        scrollbar-width: none;
      }
      /* A native field has no focus ring, and a multiline one grows with its text. */
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      /* A native header insets its buttons. */
      div:has(> div > h1[aria-level='1']) {
        margin-inline: 8px;
      }
      /* Yoga's default. */
      svg {
        flex-shrink: 0;
      }
      /* react-native-web's Switch, drawn as the phone's. */
      div:has(> input[role='switch']) {
        width: 48px !important;
        height: 28px !important;
      }
      div:has(> input[role='switch']) > div:first-child {
        height: 100% !important;
        border-radius: 14px !important;
      }
      div:has(+ input[role='switch']) {
        width: 24px !important;
        height: 24px !important;
        margin-top: 2px !important;
        margin-inline-start: 2px !important;
        background: white !important;
      }
      div:has(+ input[role='switch']:checked) {
        margin-inline-start: -26px !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
