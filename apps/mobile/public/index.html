<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Find a pen pal and get to know them one letter at a time." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#EDE6D8" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#16181D" media="(prefers-color-scheme: dark)" />
    <title>Pen Pal Letter</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #ede6d8;
        --focus-color: #2c5680;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #16181d;
          --focus-color: #9dbfe3;
        }
      }
      :where(:focus-visible) {
        outline: 2px solid var(--focus-color);
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
      }
    </style>
  </head>
  <body>
    <noscript>Pen Pal Letter needs JavaScript. Please turn it on and reload.</noscript>
    <div id="root"></div>
  </body>
</html>
