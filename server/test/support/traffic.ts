import { randomBytes, randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { Api, Client } from './api';
import { flat, landlordWith, paymentFor, tenancyOn } from './records';
import { itemsAt, PDF, uploaded } from './rentals';

const BATCH = 20;

/** A landlord who writes without pause, and remembers what the server has acknowledged. */
export class Traffic {
  /** By address. */
  private acknowledged = new Set<string>();
  private sentFiles = new Map<string, Buffer>();
  private deleted = new Set<string>();
  private stopping = false;
  private heard = () => {};
  private constructor(private scene: Awaited<ReturnType<typeof landlordWith>>) {}

  static async on(server: Api) {
    return new Traffic(await landlordWith(server, [flat('Store')]));
  }

  private note(address: string) {
    this.acknowledged.add(address);
    this.heard();
  }

  private async writeRecords() {
    const { owner } = this.scene;
    const { id } = await owner.ok.post('/properties', { name: 'Annex' });
    this.note(`/properties/${id}`);
    const units = Array.from({ length: BATCH }, (_, index) => flat(`Flat ${index}`));
    const { items } = await owner.ok.post(`/properties/${id}/units`, { units });
    this.note(`/units/${items[0].id}`);
    const tenancy = await owner.ok.post('/tenancies', tenancyOn(items[0]));
    this.note(`/tenancies/${tenancy.id}`);
    const log = await owner.ok.post('/rent-logs', paymentFor(tenancy, '2027-01-01'));
    this.note(`/rent-logs/${log.id}`);
  }

  /** Keeps the latest few files, so that each upload soon brings a deletion. */
  private async churnFiles(mine: string[]) {
    const { owner, units } = this.scene;
    const [id, bytes] = [randomUUID(), Buffer.concat([PDF, randomBytes(200_000)])];
    this.sentFiles.set(id, bytes);
    await uploaded(owner, 'unit', units[0], { id, bytes });
    this.note(`/files/${id}`);
    if (mine.push(`/files/${id}`) <= 3) return;
    const oldest = mine.shift();
    this.acknowledged.delete(oldest);
    await owner.ok.delete(oldest);
    this.deleted.add(oldest);
  }

  /** Runs `event` once so many writes are acknowledged, and then lets the writers finish or fail. */
  async around(writes: number, event: () => Promise<unknown>) {
    const repeat = async (step: (mine: string[]) => Promise<void>, mine = []) => {
      while (!this.stopping) await step(mine);
    };
    const writers = [this.writeRecords, this.churnFiles, this.churnFiles].map((step) =>
      repeat(step.bind(this))
    );
    const outcomes = Promise.allSettled(writers);
    const enough = new Promise<void>((resolve) => (this.heard = () => --writes || resolve()));
    await Promise.race([enough, ...writers]);
    await event().finally(() => (this.stopping = true));
    return (await outcomes).flatMap((it) => (it.status === 'rejected' ? [it.reason] : []));
  }

  get token() {
    return this.scene.owner.token;
  }

  /** The records acknowledged so far that are never deleted. */
  get lasting() {
    return [...this.acknowledged].filter((address) => !address.startsWith('/files'));
  }

  /** No half batch, and every file record has its bytes. Gives the number of files. */
  async expectWhole(owner: Client = this.scene.owner) {
    for (const { unit_count } of await itemsAt(owner, '/properties?limit=200')) {
      expect([0, 1, BATCH]).toContain(unit_count);
    }
    const files = await itemsAt(
      owner,
      `/files?parent_type=unit&parent_id=${this.scene.units[0].id}`
    );
    for (const { id } of files) {
      expect(this.sentFiles.get(id).equals(await owner.ok.get(`/files/${id}`))).toBe(true);
    }
    return files.length;
  }

  async expectNothingLost() {
    const { owner } = this.scene;
    for (const address of this.acknowledged) await owner.ok.get(address);
    for (const address of this.deleted) expect((await owner.get(address)).status).toBe(404);
  }
}
