export { DomainDetailScreen as default } from '@/features/domain-detail/domain-detail-screen';
