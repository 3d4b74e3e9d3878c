# Each key is described in ../town-data.ts.

# Districts
- { name: Withenford, place: town, position: '0,-55' }
- { name: Overwater, place: suburb, position: '70,-305' }
- { name: Westgate, place: suburb, position: '-470,140' }
- { name: The Orchards, place: suburb, position: '-230,320' }
- { name: Beacon Hill, place: suburb, position: '400,370' }
- { name: Quayside, place: neighbourhood, position: '190,-110' }

# Water and railway
- name: River Withen
  waterway: river
  width: 38
  line: -1000,-50 -840,-20 -680,-60 -520,-140 -350,-190 -180,-195 -30,-190 130,-200 280,-180 400,-120 520,-30 660,20 820,-10 1000,-90
- name: Monks' Pond
  natural: water
  water: pond
  curvedOutline: 402,172 420,138 462,126 505,146 524,190 498,226 462,222 440,200 414,198
- name: Withen Valley Line
  railway: rail
  line: -1000,-520 -400,-500 50,-520 450,-480 750,-380 1000,-340
- railway: rail
  service: siding
  line: -400,-500 -150,-519 50,-528 250,-518 450,-480

# Green spaces in the town
- landuse: cemetery
  outline: -54,98 -20,113 26,110 34,166 -5,176 -66,162
- landuse: grass
  curvedOutline: 52,350 70,310 105,296 170,304 190,360 172,420 86,410
- name: Castle Hanger
  natural: wood
  curvedOutline: 104,228 160,200 228,222 250,285 232,380 206,392 202,315 160,276 108,274
- natural: wood
  curvedOutline: -30,235 40,222 72,258 44,305 28,360 62,428 150,448 240,425 290,480 200,560 50,545 -18,450 -36,340
- landuse: grass
  outline: -10,-153 60,-164 150,-168 262,-148 322,-116 330,-133 272,-160 200,-175 130,-180 60,-177 -10,-171
- landuse: allotments
  outline: 485,-300 490,-205 580,-180 612,-285 540,-345
- leisure: pitch
  sport: cricket
  curvedOutline: -570,20 -540,-22 -492,-14 -474,28 -505,60 -552,58

# Woods and fields
- name: Beacon Wood
  natural: wood
  curvedOutline: 330,500 420,522 520,470 620,420 660,300 760,260 900,340 950,600 720,760 420,740 310,620
- name: Hangman's Coppice
  natural: wood
  curvedOutline: -930,330 -760,270 -670,310 -610,420 -480,480 -420,590 -540,740 -880,700
- name: Heron Wood
  natural: wood
  curvedOutline: -900,-130 -770,-110 -660,-160 -620,-260 -690,-350 -880,-340
- natural: wood
  curvedOutline: 250,-570 450,-525 640,-465 720,-560 580,-720 320,-700
- name: Lammas Meadow
  landuse: meadow
  curvedOutline: -620,-155 -530,-190 -420,-235 -375,-300 -390,-400 -560,-370 -596,-270
- landuse: meadow
  curvedOutline: -900,20 -760,0 -640,-42 -590,-10 -600,80 -760,130 -900,140
- landuse: meadow
  curvedOutline: 500,-130 570,-72 690,-32 820,-55 850,-200 680,-250 600,-160
- landuse: orchard
  outline: -400,470 -320,455 -215,420 -195,490 -105,510 -118,620 -370,610
- landuse: orchard
  outline: -635,145 -580,135 -580,225 -520,325 -400,325 -365,400 -470,432 -590,368 -635,250
- landuse: farmland
  outline: -60,570 40,570 200,585 280,570 290,760 -55,790 -78,630
- landuse: farmland
  outline: 660,130 790,122 950,160 930,290 770,240 655,262
- landuse: farmland
  outline: -900,-540 -420,-522 -400,-760 -880,-780
- landuse: farmland
  outline: -400,-524 -100,-545 220,-548 280,-760 -380,-760
- landuse: farmland
  outline: 480,-390 560,-362 640,-285 860,-230 900,-330 740,-362 470,-452

# Large buildings
- building: civic
  outline: 48,-6 43,-29 62,-33 67,-10
- building: industrial
  outline: 340,-272 400,-256 407,-282 347,-298
- building: warehouse
  outline: 195,-392 270,-384 273,-412 198,-420
- building: barn
  outline: -705,160 -680,154 -676,168 -701,174
- building: farm
  outline: -700,186 -684,182 -681,194 -697,198
