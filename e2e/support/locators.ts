import type { Locator, Page } from 'playwright-core';

type Scope = Page | Locator;

// Visited tabs and the screens under a pushed one stay in the DOM, so each of these finds only what shows.
const showing = (locator: Locator) => locator.filter({ visible: true });

export const byId = (scope: Scope, testId: string): Locator => showing(scope.getByTestId(testId));

export const byText = (scope: Scope, text: string | RegExp): Locator =>
  showing(scope.getByText(text, { exact: true }));

export const button = (scope: Scope, name: string | RegExp): Locator =>
  scope.getByRole('button', { name, exact: true });

export const tab = (scope: Scope, name: string | RegExp): Locator =>
  scope.getByRole('tab', { name, exact: true });
