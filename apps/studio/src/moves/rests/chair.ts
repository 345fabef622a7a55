import { defineRest } from '../define';
import { CHAIR, SEATED } from '../shared/chair';

export const move = defineRest({ camera: { yaw: 30, pitch: 7 }, chair: CHAIR, pose: SEATED });
