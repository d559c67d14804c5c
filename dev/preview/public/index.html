<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sekka Captain</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
      }
      /* Stands for the splash screen, while the bundle loads. */
      #root:empty::after {
        content: 'Sekka Captain…';
        flex: 1;
        align-content: center;
        text-align: center;
        background: #fa6205;
        color: #1c1c1e;
        font:
          800 24px system-ui,
          sans-serif;
      }
      /* A browser cuts a field's text to its line, and with it the dots under Arabic letters. */
      input {
        line-height: 2 !important;
      }
      input::placeholder {
        overflow: visible;
      }
      * {
        scrollbar-width: none;
      }
      /* A phone detaches the tabs that are not in front. A browser only stacks them behind, in reach of the keyboard. */
      [style*='z-index: -1'] > [aria-hidden='true'] {
        visibility: hidden;
      }

      #notifications > :not([hidden]) {
        position: fixed;
        inset: 8px 8px auto;
        z-index: 100000;
        display: flex;
        gap: 12px;
        align-items: center;
        padding: 12px 14px;
        border-radius: 22px;
        background: #2b2b30;
        color: #f4f4f5;
        font:
          13px/1.45 system-ui,
          sans-serif;
        box-shadow: 0 8px 28px #0005;
        cursor: pointer;
        animation: drop 0.3s ease-out;
      }
      #notifications img {
        width: 38px;
        height: 38px;
        border-radius: 11px;
      }
      #notifications span {
        flex: 1;
      }
      #notifications span::before {
        content: attr(data-title);
        unicode-bidi: plaintext;
        display: block;
        font-size: 14px;
        font-weight: 700;
      }
      #notifications span::after {
        content: attr(data-body);
        display: block;
        max-height: 4.35em;
        overflow: hidden;
        overflow-wrap: anywhere;
        unicode-bidi: plaintext;
      }
      @keyframes drop {
        from {
          translate: 0 -120%;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="notifications" aria-hidden="true"></div>
    <template id="notification"
      ><div><img alt="" /><span></span></div
    ></template>
  </body>
</html>
