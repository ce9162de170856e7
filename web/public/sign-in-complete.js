// Hands the provider's answer to the window that started the sign-in: src/platform/browser/socialSignIn.js.
new BroadcastChannel('shoplark.sign-in').postMessage(window.location.search);
window.close();
