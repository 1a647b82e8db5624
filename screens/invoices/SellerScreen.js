import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FormField from '../../components/FormField';
import LogoField from '../../components/LogoField';
import Page from '../../components/Page';
import { LOGO_SIDE } from '../../constants/invoices';
import { useGoBack } from '../../hooks/useGoBack';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePickImages } from '../../hooks/usePickImages';
import { nextInvoiceNumber } from '../../stores/invoiceActions';
import { invoices } from '../../stores/invoices';
import { showToast } from '../../stores/overlays';
import { sellerProfile } from '../../stores/sellerProfile';
import { sellerFormSchema } from '../../utils/invoices/invoiceForm';
import { formatInvoiceNumber, nextNumber } from '../../utils/invoices/numbering';
import PartyFields from './PartyFields';

export default function SellerScreen() {
  const goBack = useGoBack();
  const pickImages = usePickImages();
  const { name, address, taxId, logoUri = null } = sellerProfile.get();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(sellerFormSchema(nextNumber(1, invoices.all()))),
    mode: 'onTouched',
    defaultValues: {
      name,
      address,
      taxId: taxId ?? '',
      logoUri,
      nextInvoiceNo: formatInvoiceNumber(nextInvoiceNumber()),
    },
  });
  const logo = useController({ control, name: 'logoUri' }).field;
  const allowLeaving = useLeaveGuard(formState.isDirty);

  async function chooseLogo() {
    const [image] = await pickImages({ maxSide: LOGO_SIDE });
    if (image) logo.onChange(image.uri);
  }

  const save = handleSubmit(async (fields) => {
    sellerProfile.set(fields);
    await sellerProfile.flush();
    showToast('Seller profile saved');
    allowLeaving();
    goBack();
  });

  return (
    <Page title="Seller profile" footer={<Button grow title="Save" onPress={save} />}>
      <Card title="On your invoices" icon="business-outline">
        <PartyFields control={control} nameLabel="Business name" />
        <LogoField
          location={logo.value}
          hint="Invoices that are already issued keep the details they had."
          onPick={chooseLogo}
          onRemove={() => logo.onChange(null)}
        />
      </Card>
      <Card>
        <FormField
          control={control}
          name="nextInvoiceNo"
          label="Next invoice number"
          hint="It goes up by one each time you issue an invoice."
          keyboardType="number-pad"
        />
      </Card>
    </Page>
  );
}
