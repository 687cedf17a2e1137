export { JobsScreen as default } from '@/features/bulk-jobs/jobs-screen';
