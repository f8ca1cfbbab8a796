export { GlossaryScreen as default } from '@/components/glossary/GlossaryScreen';
