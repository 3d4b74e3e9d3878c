# Each key is described in ../town-data.ts.

# Districts
- { name: Withenford, place: town, position: '0,-55' }
- { name: Overwater, place: suburb, position: '70,-305' }
- { name: Westgate, place: suburb, position: '-470,140' }
- { name: The Orchards, place: suburb, position: '-230,320' }
- { name: Beacon Hill, place: suburb, position: '400,370' }
- { name: Quayside, place: neighbourhood, position: '190,-110' }
- landuse: residential
  outline: -570,80 -460,45 -470,-15 -420,-75 -372,-80 -340,-150 -30,-168 150,-162 262,-144 372,-98 398,-70 330,0 435,-10 570,38 690,75 680,128 615,115 640,170 605,305 582,410 488,440 468,508 412,498 425,445 250,418 250,200 90,215 -42,215 -55,360 -32,470 -45,535 -100,530 -100,498 -190,480 -218,402 -285,388 -312,440 -362,415 -335,360 -400,308 -500,322 -568,220
- landuse: residential
  outline: -358,-245 -180,-226 -35,-220 130,-232 295,-212 425,-150 468,-175 484,-295 418,-422 325,-464 50,-498 -150,-483 -378,-455

# Water and railway
- name: River Withen
  waterway: river
  width: 38
  line: >-
    -2600,100 -2200,-120 -1850,60 -1550,-20 -1300,-190 -1000,-60 -840,-20 -680,-60 -520,-140
    -350,-190 -180,-195 -30,-190 130,-200 280,-180 400,-120 520,-30 660,20 820,-10 1000,-110
    1250,-130 1500,60 1850,20 2200,-180 2600,-60
- name: Pippin Brook
  waterway: stream
  line: -700,1500 -860,1150 -820,900 -990,680 -980,420 -1080,260 -1020,100 -1000,-60
- name: Monks' Pond
  natural: water
  water: pond
  curvedOutline: 402,172 420,138 462,126 505,146 524,190 498,226 462,222 440,200 414,198
- name: Withen Valley Line
  railway: rail
  line: -2600,-850 -1700,-620 -1000,-520 -400,-500 50,-520 450,-480 750,-380 1000,-340 1700,-380 2600,-600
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
- landuse: grass
  outline: -24,72 18,74 22,94 -20,100 -30,94
- landuse: grass
  outline: -140,-286 -64,-282 -56,-306 -138,-320
- landuse: grass
  outline: -130,-384 -42,-368 -6,-434 -120,-426
- landuse: grass
  outline: 10,-288 100,-296 108,-322 14,-304
- landuse: grass
  outline: -404,200 -290,214 -312,282 -330,304 -372,262
- landuse: grass
  outline: -152,398 -108,390 -94,444 -148,434

# Woods and fields
- name: Beacon Wood
  natural: wood
  curvedOutline: >-
    322,506 370,490 420,524 478,512 520,455 606,428 622,340 668,292 742,262 770,318 868,330
    930,420 884,486 948,580 850,672 742,690 706,772 560,744 520,700 418,736 372,650 312,612
- name: Hangman's Coppice
  natural: wood
  curvedOutline: >-
    -930,330 -842,322 -780,262 -680,286 -648,362 -590,432 -484,476 -470,540 -416,596 -470,668
    -560,662 -604,748 -742,770 -790,690 -884,672 -858,560 -938,470
- name: Heron Wood
  natural: wood
  curvedOutline: >-
    -960,-130 -840,-74 -762,-112 -690,-124 -640,-182 -652,-250 -612,-296 -664,-362 -790,-380
    -820,-322 -930,-336 -904,-230
- natural: wood
  curvedOutline: >-
    250,-562 440,-512 636,-448 660,-520 742,-560 700,-650 612,-664 570,-760 440,-790 400,-706
    308,-690
- natural: wood
  curvedOutline: >-
    -40,900 200,860 420,872 470,1010 380,1090 420,1240 220,1330 90,1220 -110,1230 -90,1060
- natural: wood
  curvedOutline: >-
    -1500,-700 -1180,-600 -960,-580 -930,-820 -700,-860 -640,-1080 -860,-1220 -1100,-1100
    -1380,-1140 -1360,-900
- natural: wood
  curvedOutline: 1120,680 1380,410 1700,440 1800,720 1620,820 1600,1060 1280,1100 1220,900 1000,880
- natural: wood
  curvedOutline: >-
    -1700,480 -1400,400 -1140,320 -1060,520 -1120,760 -1020,980 -1320,1100 -1440,880 -1680,820
- name: Lammas Meadow
  landuse: meadow
  outline: -620,-158 -534,-190 -420,-238 -378,-296 -388,-402 -580,-368 -590,-270
- landuse: meadow
  outline: -980,-10 -840,16 -770,4 -748,134 -810,150 -990,170
- landuse: meadow
  outline: -756,0 -660,-36 -590,-72 -590,86 -664,104 -734,128
- landuse: meadow
  outline: 520,-130 572,-72 690,-34 700,-236 624,-264 596,-166
- landuse: meadow
  outline: 704,-30 820,-46 960,-130 930,-214 714,-236
- landuse: orchard
  outline: -400,470 -320,455 -215,420 -195,490 -105,510 -118,620 -370,610
- landuse: orchard
  outline: -635,145 -580,135 -580,225 -520,325 -400,325 -365,400 -470,432 -590,368 -635,250
- landuse: meadow
  outline: -56,572 100,580 120,800 -52,826 -76,630
- landuse: meadow
  outline: 116,582 290,572 350,670 340,788 136,798
- landuse: meadow
  outline: -390,630 -116,638 -92,846 -300,880 -440,700
- landuse: meadow
  outline: 660,134 790,124 800,290 750,244 655,266
- landuse: meadow
  outline: 806,124 990,166 1100,230 950,400 878,314 816,304
- landuse: meadow
  outline: -930,-540 -690,-524 -670,-830 -910,-800
- landuse: meadow
  outline: -674,-524 -422,-520 -416,-690 -660,-700
- landuse: meadow
  outline: -658,-716 -416,-706 -400,-850 -652,-850
- landuse: meadow
  outline: -384,-522 -110,-542 -80,-780 -372,-760
- landuse: meadow
  outline: -94,-544 226,-546 286,-700 270,-820 -64,-780
- landuse: orchard
  outline: -366,-778 -70,-798 90,-820 40,-1040 -236,-1060
- landuse: meadow
  outline: 490,-384 560,-362 640,-285 920,-232 930,-326 740,-362 470,-452
- landuse: meadow
  outline: 670,-436 780,-394 1040,-362 1080,-600 770,-560 682,-506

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
