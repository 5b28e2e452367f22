@font-face {
  font-family: PlusJakartaSans-Regular;
  src: url('../assets/fonts/PlusJakartaSans-Regular.ttf');
}

@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url('../assets/fonts/PlusJakartaSans-SemiBold.ttf');
}

@font-face {
  font-family: SpaceGrotesk-Bold;
  src: url('../assets/fonts/SpaceGrotesk-Bold.ttf');
}

@font-face {
  font-family: MPLUS1p-Regular;
  src: url('../assets/fonts/MPLUS1p-Regular.ttf');
}

@font-face {
  font-family: MPLUS1p-Bold;
  src: url('../assets/fonts/MPLUS1p-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  background: #b9b1cc;
  text-rendering: geometricPrecision;
}

/* A desktop window shows the app at phone width. */
#root {
  display: flex;
  width: 100%;
  max-width: 430px;
  height: 100%;
  overflow: hidden;
}

/* On the phone a covered screen keeps its layout. Under `display: none` its rows would measure 0,
   and a virtualised list would render all of them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
