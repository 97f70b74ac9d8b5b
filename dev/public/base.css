/* On a phone each font's family is its file name, so the same names apply here. */
@font-face {
  font-family: Manrope-Medium;
  font-weight: 100 900;
  src: url('/fonts/Manrope-Medium.ttf');
}
@font-face {
  font-family: Manrope-SemiBold;
  font-weight: 100 900;
  src: url('/fonts/Manrope-SemiBold.ttf');
}
@font-face {
  font-family: Manrope-Bold;
  font-weight: 100 900;
  src: url('/fonts/Manrope-Bold.ttf');
}
@font-face {
  font-family: Manrope-ExtraBold;
  font-weight: 100 900;
  src: url('/fonts/Manrope-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('/vendor/icons/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
html {
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}
