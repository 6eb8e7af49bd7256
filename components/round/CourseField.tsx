import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { TextField } from '@/components/ui/TextField';
import { LONGEST_COURSE_NAME } from '@/lib/rounds/courses';

export function CourseField(props: TextInputProps): ReactNode {
  return (
    <TextField
      label="Course"
      placeholder="Optional"
      autoCapitalize="words"
      maxLength={LONGEST_COURSE_NAME}
      {...props}
    />
  );
}
