import {
  browserGlobalHandlersIntegration,
  captureException,
  createReactNativeRewriteFrames,
  init,
  reactNativeErrorHandlersIntegration,
} from '@sentry/react-native';
import { Platform } from 'react-native';
import { allowedEvent } from './crash-event';

export type Report = (error: unknown, tradeId?: string) => void;

export function startSentry(dsn: string, appVersion: string | undefined): Report {
  init({
    dsn,
    release: appVersion,
    beforeSend: allowedEvent,
    // The native SDKs write their own reports, which never pass through `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    // The defaults record console text, requests, sessions and the device.
    defaultIntegrations: false,
    integrations:
      Platform.OS === 'web'
        ? [browserGlobalHandlersIntegration()]
        : [reactNativeErrorHandlersIntegration(), createReactNativeRewriteFrames()],
  });
  return (error, tradeId) => void captureException(error, { tags: { tradeId } });
}
