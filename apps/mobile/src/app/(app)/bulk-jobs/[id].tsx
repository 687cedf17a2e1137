export { JobScreen as default } from '@/features/bulk-jobs/job-screen';
