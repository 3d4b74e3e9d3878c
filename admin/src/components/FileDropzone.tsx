import { Stack, Text } from '@mantine/core';
import { Dropzone, type FileRejection } from '@mantine/dropzone';
import { useState, type ReactElement } from 'react';
import { Banner } from './Banner';
import classes from './FileDropzone.module.css';
import { Icon } from './Icon';

interface FileDropzoneProps {
  icon: string;
  label: string;
  /** Names the accepted formats. The server checks them. */
  formats: string;
  maxByteSize: number;
  /** `maxByteSize` as the operator reads it. */
  maxSizeMb: number;
  isMultiple?: boolean;
  onDrop: (files: File[]) => void;
}

export function FileDropzone({
  icon,
  label,
  formats,
  maxByteSize,
  maxSizeMb,
  isMultiple = false,
  onDrop,
}: FileDropzoneProps): ReactElement {
  const [rejections, setRejections] = useState<FileRejection[]>([]);
  const messages = rejections.map(({ file }) =>
    file.size > maxByteSize
      ? `"${file.name}" is larger than ${maxSizeMb} MB.`
      : 'Choose one file at a time.',
  );

  return (
    <>
      <Dropzone
        className={classes.dropzone}
        maxSize={maxByteSize}
        multiple={isMultiple}
        useFsAccessApi={false}
        inputProps={{ 'aria-label': label }}
        onDrop={onDrop}
        onDropAny={(_files, fileRejections) => setRejections(fileRejections)}
      >
        <Stack align="center" gap="xs">
          <Icon path={icon} sizePx={36} />
          <Text fw={600}>{label}</Text>
          <Text size="xs" c="dimmed">
            {formats}, up to {maxSizeMb} MB
          </Text>
        </Stack>
      </Dropzone>
      {messages.length > 0 && <Banner tone="error">{[...new Set(messages)].join(' ')}</Banner>}
    </>
  );
}
