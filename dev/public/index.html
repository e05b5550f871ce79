<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Arnica</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }

      #root {
        position: relative;
        display: flex;
        height: 100%;
        overflow: hidden;
      }

      /* Phones draw neither: fields show their own focus state. */
      input,
      textarea {
        outline: none;
      }

      /* A phone's multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }

      * {
        scrollbar-width: none;
      }

      @media (min-width: 600px) {
        body {
          display: grid;
          place-items: center;
          background: light-dark(#e9e5e0, #000);
        }

        #root {
          width: 390px;
          height: min(844px, 100vh - 48px);
          border: 8px solid #2b2b2b;
          border-radius: 32px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // react-native-web reads the window's size from visualViewport, and the app's window is the frame.
      const frame = document.getElementById('root');
      Object.defineProperties(window.visualViewport, {
        width: { get: () => frame.clientWidth },
        height: { get: () => frame.clientHeight },
        scale: { value: 1 },
      });
    </script>
  </body>
</html>
