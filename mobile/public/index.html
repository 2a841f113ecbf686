<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0b0b12" media="(prefers-color-scheme: dark)" />
    <title>Outgate</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-maskable.png" />
    <style>
      :root {
        --canvas: #ffffff;
        --focus: #5a51ff;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --canvas: #0b0b12;
          --focus: #9286ff;
        }
      }
      * {
        text-rendering: geometricPrecision;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: var(--canvas);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* The splash, until the app has loaded. */
      #root:empty {
        background: url('/icon-192.png') center / 88px no-repeat;
      }
      :where(:focus-visible) {
        outline: 2px solid var(--focus);
        outline-offset: 2px;
      }
      /* From a finger's tap until Tab is pressed. */
      .ringless :focus-visible {
        outline: none;
      }
      /* A dialog whose buttons are all busy takes the focus itself. */
      [tabindex='-1'] {
        outline: none;
      }
      /* WebKit would draw a box of its own inside the field's. */
      select {
        appearance: none;
      }
      /* Grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <noscript>Outgate needs JavaScript. Turn it on for this site, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
