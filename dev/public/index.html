<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      .loading {
        color-scheme: light dark;
        display: grid;
        flex: 1;
        place-content: center;
        justify-items: center;
        padding: 24px;
        font-family: system-ui, sans-serif;
        text-align: center;
        color: light-dark(#0a0f1e, #e8f0fe);
        accent-color: light-dark(#002fa7, #1cf0ff);
        background: light-dark(#f4f5f8, #0a0f1e);
      }
    </style>
  </head>
  <body>
    <div id="root">
      <!-- React replaces this once the bundle has loaded. -->
      <div class="loading" role="status">
        <h1>Lookabout</h1>
        <progress aria-label="Loading"></progress>
        <p>Building the preview. The first time takes about a minute.</p>
      </div>
    </div>
  </body>
</html>
