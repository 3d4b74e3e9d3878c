export { GuideStatus } from './components/GuideStatus';
export { SetupChecklist } from './components/SetupChecklist';
export { useOverview } from './hooks/use-overview';
