import type { CheckFact } from '@tickover/contracts/checks';

import { Card, CardHeader, DetailRow, DividedList, type IconName } from '../../../../components/ui';

export function FactList({ facts }: { facts: CheckFact[] }) {
  return (
    <DividedList>
      {facts.map((fact, index) => (
        <DetailRow key={index} {...fact} />
      ))}
    </DividedList>
  );
}

export function FactCard({ icon, title, facts }: { icon: IconName; title: string; facts: CheckFact[] }) {
  return (
    <Card>
      <CardHeader icon={icon} title={title} />
      <FactList facts={facts} />
    </Card>
  );
}
