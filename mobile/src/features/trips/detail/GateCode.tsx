import { tripLink, type Trip } from '@outgate/domain';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Txt } from '../../../components/Txt';
import { useYard } from '../../../data/cache/useYard';
import { themedStyles } from '../../../theme/themedStyles';
import { TripPdfButtons } from '../../pdf/TripPdfButtons';

interface GateCodeProps {
  trip: Trip;
}

/** The trip's QR code, black on white in either theme so that any scanner reads it. */
export const GateCode = ({ trip }: GateCodeProps) => {
  const styles = useStyles();
  const { center } = useYard();
  return (
    <Card>
      <Section title="QR code and papers">
        <View accessible role="img" aria-label={`QR code of ${trip.code}`} style={styles.code}>
          <QRCode value={tripLink(center.code, trip.code)} size={145} />
        </View>
        <Txt variant="small" tone="second" center>
          Scan it at the gate to find this trip.
        </Txt>
        <TripPdfButtons trip={trip} />
      </Section>
    </Card>
  );
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
  code: {
    alignSelf: 'center',
    padding: space.xl,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.white,
  },
}));
