import ipaddr from 'ipaddr.js';
import { MAX_BACKUP_BYTES } from '@/lib/api/schemas';

/** The backup bytes that the process holds at one time, for all clients and for one address. */
const MAX_TRANSFER_BYTES = 3 * MAX_BACKUP_BYTES;
const MAX_ADDRESS_TRANSFER_BYTES = 2 * MAX_BACKUP_BYTES;
const IPV6_NETWORK_PART_COUNT = 4;

/** Returns `ip`, or its /64 network for IPv6, in which one client can choose any address. */
export function getAddressKey(ip: string): string {
  const address = ipaddr.process(ip);
  return 'parts' in address ? address.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':') : address.toString();
}

/** Counts, in this process, the bytes that each address transfers now and has added to the store today. */
export class AddressLimits {
  private readonly transferBytesByAddress = new Map<string, number>();
  private readonly addedBytesByAddress = new Map<string, number>();
  private totalTransferBytes = 0;
  private currentDay = '';

  constructor(private readonly dailyBytes: number) {}

  /** Returns the function that ends the transfer, or null when `sizeBytes` does not fit now. */
  startTransfer(address: string, sizeBytes: number): (() => void) | null {
    const addressBytes = this.transferBytesByAddress.get(address) ?? 0;
    if (
      this.totalTransferBytes + sizeBytes > MAX_TRANSFER_BYTES ||
      addressBytes + sizeBytes > MAX_ADDRESS_TRANSFER_BYTES
    )
      return null;
    this.addTransferBytes(address, sizeBytes);
    return () => this.addTransferBytes(address, -sizeBytes);
  }

  /** Returns the bytes that `address` may still add on this UTC day. */
  getAllowance(address: string): number {
    const day = new Date().toISOString().slice(0, 10);
    if (day !== this.currentDay) this.addedBytesByAddress.clear();
    this.currentDay = day;
    return Math.max(0, this.dailyBytes - (this.addedBytesByAddress.get(address) ?? 0));
  }

  addStoredBytes(address: string, addedBytes: number): void {
    this.addedBytesByAddress.set(
      address,
      (this.addedBytesByAddress.get(address) ?? 0) + Math.max(0, addedBytes),
    );
  }

  private addTransferBytes(address: string, sizeBytes: number): void {
    const addressBytes = (this.transferBytesByAddress.get(address) ?? 0) + sizeBytes;
    this.totalTransferBytes += sizeBytes;
    if (addressBytes > 0) this.transferBytesByAddress.set(address, addressBytes);
    else this.transferBytesByAddress.delete(address);
  }
}
