import type {z} from 'zod/v3';

function describeIssue(issue: z.ZodIssueOptionalMessage): string | undefined {
  switch (issue.code) {
    case 'too_small':
      return issue.type === 'string'
        ? 'Fill this in.'
        : `Enter ${issue.minimum} or more.`;
    case 'too_big':
      return issue.type === 'string'
        ? `Use ${issue.maximum} characters or fewer.`
        : `The limit is ${issue.maximum}.`;
    case 'invalid_type':
      return ['number', 'integer'].includes(issue.expected)
        ? 'Enter a whole number.'
        : undefined;
    default:
      return undefined;
  }
}

/** Words the limits of the shared schemas for the instructor. */
export const formErrorMap: z.ZodErrorMap = (issue, {defaultError}) => ({
  message: describeIssue(issue) ?? defaultError,
});
