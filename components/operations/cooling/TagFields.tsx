import type { ReactElement } from 'react';
import { TextField } from '@/components/forms/TextField';
import { CollapsibleCard } from '@/components/ui/Section';
import { MAX_NAME_LENGTH } from '@/lib/inputs/names';

interface TagFieldsProps {
  /** The label of each channel that can have a tag. */
  labels: Record<string, string>;
  tags: Record<string, string>;
  onChange: (tags: Record<string, string>) => void;
}

/** The headings under which the plant's own files hold the values of a circuit or point. */
export function TagFields({ labels, tags, onChange }: TagFieldsProps): ReactElement {
  return (
    <CollapsibleCard
      title="Tags for import"
      summary={
        Object.values(tags).filter(Boolean).join(', ') || 'The headings in your control system’s files'
      }
    >
      {Object.entries(labels).map(([channel, label]) => (
        <TextField
          key={channel}
          label={`${label} tag`}
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
          value={tags[channel] ?? ''}
          onChangeText={(tag) => onChange({ ...tags, [channel]: tag })}
        />
      ))}
    </CollapsibleCard>
  );
}
