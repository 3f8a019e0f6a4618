import { askPermission, codedError, permission, phone } from './phone';

export const getPermissionsAsync = async () => permission('contacts');
export const requestPermissionsAsync = () => askPermission('contacts');

function guarded(answer) {
  if (!permission('contacts').granted) throw codedError('ERR_MISSING_PERMISSION');
  return answer;
}

const phonesOf = ({ phones }) => phones.map((number) => ({ number }));

export const ContactField = { FULL_NAME: 'fullName', PHONES: 'phones' };

export const Contact = {
  presentPicker: async () =>
    phone.pickedContact && {
      id: phone.pickedContact.name,
      getFullName: async () => guarded(phone.pickedContact.name),
      getPhones: async () => guarded(phonesOf(phone.pickedContact)),
    },
  getAllDetails: async (_fields, { offset = 0, limit = Infinity } = {}) =>
    guarded(phone.contacts)
      .slice(offset, offset + limit)
      .map((contact) => ({ id: contact.name, fullName: contact.name, phones: phonesOf(contact) })),
};
