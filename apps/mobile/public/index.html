<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="description"
      content="Free home workouts for women: a four-week plan that adapts, cut to your body and your home."
    />
    <title>AI Women Fitness Coach</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#fffdfb, #0d1514);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>AI Women Fitness Coach needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
