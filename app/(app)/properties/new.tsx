export { PropertyEditorScreen as default } from '@/features/properties/PropertyEditorScreen';
