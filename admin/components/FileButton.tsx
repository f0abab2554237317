import {Upload} from 'lucide-react';
import type {ChangeEvent, Ref} from 'react';

interface FileButtonProps {
  label: string;
  accept: string;
  ref?: Ref<HTMLInputElement>;
  onChoose(file: File): void;
}

export function FileButton({label, accept, ref, onChoose}: FileButtonProps) {
  function handleChange({target}: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (file) {
      onChoose(file);
    }
    // Otherwise choosing the same file again fires no event.
    target.value = '';
  }

  return (
    <label className="button">
      <input
        ref={ref}
        className="hidden-input"
        type="file"
        accept={accept}
        onChange={handleChange}
      />
      <Upload />
      {label}
    </label>
  );
}
