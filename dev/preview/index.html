<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pathloom preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url('../../assets/fonts/Inter-Regular.ttf');
      }
      @font-face {
        font-family: Inter-Medium;
        src: url('../../assets/fonts/Inter-Medium.ttf');
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url('../../assets/fonts/Inter-SemiBold.ttf');
      }
      @font-face {
        font-family: Inter-Bold;
        src: url('../../assets/fonts/Inter-Bold.ttf');
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
      }
      html,
      body {
        height: 100%;
        margin: 0;
        background: #e8ecf3;
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: auto;
        overflow: clip;
      }
      input,
      textarea {
        outline: none;
      }
      /* Focusing a field must not scroll the container of a sheet that is still opening. */
      [role='dialog'] > div {
        overflow: clip !important;
      }
      /* A multiline input grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
      * {
        scrollbar-width: none;
      }
      /* Sizes text as Yoga does: it shrinks only when told to, and then below its longest word. */
      :where([dir]) {
        flex-shrink: 0;
        max-width: stretch;
        min-width: 0;
      }
      /* react-native-web ignores `thumbColor` on a switch that is on. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>
