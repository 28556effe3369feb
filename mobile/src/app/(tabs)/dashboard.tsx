export { DashboardTab as default } from '@/features/dashboard/dashboard-tab';
