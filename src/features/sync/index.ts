export { SyncBannerLayout } from './components/SyncBannerLayout';
export { SyncSettingsRow } from './components/SyncSettingsRow';
export { RemovalNoticeScreen } from './screens/RemovalNoticeScreen';
export { SyncScreen } from './screens/SyncScreen';
