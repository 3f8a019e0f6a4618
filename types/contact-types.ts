export interface PhoneContact {
  id: string;
  name: string;
  phones: string[];
}
