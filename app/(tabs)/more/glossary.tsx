export { GlossaryScreen as default } from '@/components/learning/glossary/GlossaryScreen';
