// preview.css narrows the app to a phone's width. React Native Web reads the window's size from
// `visualViewport`, so without this the map would count the margins as part of its view.
const PHONE_WIDTH = 430;

if (window.visualViewport) {
  Object.defineProperty(window.visualViewport, "width", {
    get: () => Math.min(document.documentElement.clientWidth, PHONE_WIDTH),
  });
}
