/** Switches the radio as NetInfo sees it. Chromium tells it through `connection`, other browsers through the window. */
export const setAirplane = (on: boolean) => {
  Object.defineProperty(navigator, 'onLine', {
    value: !on,
    configurable: true,
  });
  window.dispatchEvent(new Event(on ? 'offline' : 'online'));
  if (
    'connection' in navigator &&
    navigator.connection instanceof EventTarget
  ) {
    navigator.connection.dispatchEvent(new Event('change'));
  }
};
