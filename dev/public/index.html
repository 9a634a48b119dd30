<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Spadtag</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #d9d1c5;
      }
      #root {
        display: flex;
        height: 100%;
        margin: auto;
        overflow: hidden;
      }
      aside {
        display: none;
      }
      dialog {
        width: min(280px, 72vw);
        padding: 24px;
        border: 0;
        border-radius: 18px;
        font:
          15px/1.4 system-ui,
          sans-serif;
        overflow-wrap: anywhere;
      }
      dialog::backdrop {
        background: #0008;
      }
      dialog h2 {
        margin-top: 0;
        font-size: 18px;
      }
      dialog a,
      dialog button {
        display: block;
        box-sizing: border-box;
        width: 100%;
        margin-top: 8px;
        padding: 14px;
        border: 0;
        border-radius: 12px;
        background: #eee;
        color: #0e4c7a;
        font: inherit;
        text-align: center;
      }
      @media (min-width: 1000px) {
        #root {
          width: 390px;
          box-shadow: 0 0 48px #2e190e40;
        }
        aside {
          display: block;
          position: fixed;
          top: 32px;
          left: calc(50% + 230px);
          font:
            15px/1.5 Manrope_700Bold,
            sans-serif;
        }
        aside a {
          color: #4a2b1a;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside><a href="/?demo">Load demo farm</a></aside>
  </body>
</html>
