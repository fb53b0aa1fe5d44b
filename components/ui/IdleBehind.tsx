// A phone keeps the layout of a page behind another, so its lists need no resting.
export { Fragment as default } from 'react';
