export { LabelsScreen as default } from '@/features/labels/labels-screen';
