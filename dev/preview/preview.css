@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  display: flex;
  height: 100%;
  background: #3a4350;
}

/* The body is the phone. Containment keeps fixed-position dialogs inside it. */
body {
  width: 100%;
  height: 100%;
  margin: auto;
  contain: strict;
}

@media (min-width: 600px) {
  body {
    width: 390px;
    height: min(844px, 100% - 48px);
    border-radius: 28px;
    box-shadow:
      0 0 0 10px #101216,
      0 24px 60px #0008;
  }
}

#root {
  display: flex;
  flex-direction: column;
  height: 100%;
}

.browser-sheet {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  background: #24272c;
  font:
    14px system-ui,
    sans-serif;
}

.browser-sheet header {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  color: #d5d9df;
}

.browser-sheet button {
  justify-self: start;
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  background: none;
  color: #fff;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.browser-sheet iframe {
  flex: 1;
  border: 0;
  background: #fff;
}
