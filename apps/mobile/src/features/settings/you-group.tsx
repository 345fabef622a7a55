import type { Fit } from '@coach/core/profile/fit';
import { router } from 'expo-router';
import Ruler from 'lucide-react-native/icons/ruler';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import { useRecords } from '@/store/use-records';
import { useUnits } from '@/store/use-units';
import { EQUIPMENT_LABEL, GOAL_LABEL, LIMIT_LABEL } from '@/ui/labels';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { UnitsSheet } from './units-sheet';

function summariseFit({ limits, equipment }: Fit): string {
  const chosen = [
    ...limits.map((limit) => LIMIT_LABEL[limit]),
    ...equipment.map((item) => EQUIPMENT_LABEL[item]),
  ];
  return chosen.length > 1 ? `${chosen.length} chosen` : (chosen[0] ?? 'Not set');
}

export function YouGroup(): ReactNode {
  const goal = useRecords(({ profile }) => profile?.goal);
  const fit = useRecords((records) => records.fit);
  const units = useUnits();
  const [isChoosingUnits, setIsChoosingUnits] = useState(false);
  return (
    <>
      <RowGroup title="You">
        <Row
          icon={User}
          title="Profile"
          value={goal && GOAL_LABEL[goal]}
          chevron
          onPress={() => router.push('/settings/profile')}
        />
        <Row
          icon={Sliders}
          title="Make it fit"
          value={summariseFit(fit)}
          chevron
          onPress={() => router.push('/settings/fit')}
        />
        <Row icon={Ruler} title="Units" value={units} chevron onPress={() => setIsChoosingUnits(true)} />
      </RowGroup>
      {isChoosingUnits && <UnitsSheet onClose={() => setIsChoosingUnits(false)} />}
    </>
  );
}
