import { deferComponent } from '@/features/navigation/defer-component';

export default deferComponent('AccountScreen');
