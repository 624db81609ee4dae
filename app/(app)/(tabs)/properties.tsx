export { PropertyListScreen as default } from '@/features/properties/PropertyListScreen';
