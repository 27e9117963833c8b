export { SyncBannerLayout } from './components/SyncBannerLayout';
export { RemovalNoticeScreen } from './screens/RemovalNoticeScreen';
export { SyncScreen } from './screens/SyncScreen';
