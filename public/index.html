<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/icons/mark.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/apple-touch.png" />
    <link rel="preload" href="/fonts/Inter-Regular.woff2" as="font" type="font/woff2" crossorigin />
    <link rel="preload" href="/fonts/Inter-Bold.woff2" as="font" type="font/woff2" crossorigin />
    <style>
      @font-face {
        font-family: Inter;
        font-weight: 400;
        font-display: swap;
        src: url('/fonts/Inter-Regular.woff2') format('woff2');
      }
      @font-face {
        font-family: Inter;
        font-weight: 700;
        font-display: swap;
        src: url('/fonts/Inter-Bold.woff2') format('woff2');
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        overflow-wrap: break-word;
        -webkit-font-smoothing: antialiased;
      }
      /* On the body itself, this would lay out the blanks between its tags, and look up a font to do so. */
      body > div {
        white-space: pre-wrap;
      }
      /* A body as tall as the navigator makes it rewrite a style sheet, and so restyle the page, for every screen. */
      #root {
        position: fixed;
        inset: 0;
        display: flex;
      }
      /* Readies both fonts while the scripts are still on their way. */
      #root:empty::before,
      #root:empty::after {
        content: 'a';
        font-family: Inter;
        visibility: hidden;
      }
      #root:empty::after {
        font-weight: 700;
      }
      /* What React Native gives its Text and its View. `:where` lets any style of the app's win. */
      :where(span, h1, h2, h3, [data-box], [data-tap]) {
        box-sizing: border-box;
        margin: 0;
        border: 0 solid;
      }
      :where([data-box], [data-tap]) {
        position: relative;
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-items: stretch;
        padding: 0;
      }
      :where([data-box]) {
        z-index: 0;
        align-content: flex-start;
        min-width: 0;
        min-height: 0;
        list-style: none;
      }
      :where([data-tap]) {
        background: none;
        text-align: start;
        touch-action: manipulation;
      }
      svg {
        flex-shrink: 0;
        pointer-events: none;
      }
      [data-tap]:active:not([aria-disabled]) {
        opacity: 0.65;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use this app.</noscript>
    <!-- The shared picture of a result is taken from a sheet, which lies outside this. -->
    <div id="root" data-html2canvas-ignore></div>
  </body>
</html>
