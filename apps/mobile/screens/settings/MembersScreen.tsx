import { MemberRow } from '@/components/settings/MemberRow';
import { Downloading } from '@/components/ui/Absent';
import { Page } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/RowGroup';
import { useRescue } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';

export function MembersScreen() {
  const members = useRescue(({ team }) => team?.members);
  return (
    <Page mostlyText title={t('settings.members.title')}>
      {members ? (
        <RowGroup
          label={t('settings.members.count', { count: members.length })}
          footnote={t('settings.members.roles')}
        >
          {members.map((member) => (
            <MemberRow key={member.uid} member={member} />
          ))}
        </RowGroup>
      ) : (
        <Downloading />
      )}
    </Page>
  );
}
