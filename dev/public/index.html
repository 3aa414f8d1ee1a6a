<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The app draws its own mark on a focused field. */
      input,
      textarea {
        outline: none;
      }
      /* A phone's multi-line field grows with its text. */
      textarea {
        field-sizing: content;
      }

      @media (width > 430px) {
        html {
          display: grid;
          place-items: center;
          overflow: hidden;
          background: #4a4038;
        }
        body {
          width: 390px;
          height: min(844px, 100vh);
          border-radius: 24px;
          /* Keeps modals, which are positioned against the window, inside the phone. */
          contain: strict;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // React Native for Web takes the screen's size from here. In a wide window the app must see the phone's.
      Object.defineProperties(visualViewport, {
        width: { get: () => document.body.clientWidth },
        height: { get: () => document.body.clientHeight },
      });
    </script>
  </body>
</html>
