// useWindowDimensions reports the visual viewport. In a wide window the app's
// window is the phone-sized body, so the viewport reports the body's size.
Object.defineProperties(window.visualViewport, {
  width: { get: () => document.body.clientWidth },
  height: { get: () => document.body.clientHeight },
  scale: { value: 1 },
});
