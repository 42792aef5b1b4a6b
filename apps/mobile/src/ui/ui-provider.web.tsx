// In a browser, sheets and the keyboard need no provider.
export { Fragment as UiProvider } from 'react';
