import { moderationDoc } from '../../../../src/domain/documents';
import { decision } from './decision';
import { earlierVerdict, verdict } from './verdict';

export const decideModeration = decision('decideModeration', {
  schema: moderationDoc,
  schoolWide: item => !item.branchId,
  decide: ({ input, item, caller, now }) =>
    item.status === 'open'
      ? verdict(input, caller, now)
      : earlierVerdict(item, input.decision, caller),
});
