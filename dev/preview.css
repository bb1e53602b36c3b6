@font-face {
  font-family: Cairo-Medium;
  src: url('../src/assets/fonts/Cairo-Medium.ttf');
}

@font-face {
  font-family: Cairo-SemiBold;
  src: url('../src/assets/fonts/Cairo-SemiBold.ttf');
}

@font-face {
  font-family: Cairo-Bold;
  src: url('../src/assets/fonts/Cairo-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../src/assets/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}
