<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Foundation Steps</title>
    <link rel="icon" href="../assets/icon.svg" />
    <style>
      @font-face {
        font-family: IBMPlexSans-Regular;
        src: url(../assets/fonts/IBMPlexSans-Regular.ttf);
      }
      @font-face {
        font-family: IBMPlexSans-SemiBold;
        src: url(../assets/fonts/IBMPlexSans-SemiBold.ttf);
      }
      html,
      body,
      #root {
        display: flex;
        flex-direction: column;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      /* A covered screen keeps its size, as on a phone. With none, a virtualised list would draw every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
        content-visibility: hidden;
      }
      /* A change within a screen then lays out that screen alone, and not the dozen views round it. */
      #root main {
        position: absolute;
        inset: 0;
        contain: strict;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
