// Outside the bundle and in old syntax, since it runs where the bundle can't.
// These two are the last things that the app needs to have come to each browser.
if (!Array.prototype.findLast || !window.structuredClone) {
  document.body.style.cssText = "margin: 24px; font: 18px/1.5 sans-serif";
  document.body.textContent =
    "This browser is too old for Shared Photo Booth. Open this link in Safari 15.4, Chrome 98, Firefox 125 or newer.";
}
