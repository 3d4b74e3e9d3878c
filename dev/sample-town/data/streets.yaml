# Each key is described in ../town-data.ts. The square and the bridges are in places/sights.yaml.

# The old town
- name: Market Square
  highway: pedestrian
  line: -43,4 0,0 42,0
- name: Market Square
  highway: pedestrian
  line: -38,32 0,0 36,-30
- name: Market Square
  highway: pedestrian
  line: -40,-26 0,0 34,36
- name: Market Square
  highway: pedestrian
  line: -8,-34 0,0 -4,30
- name: High Street
  highway: pedestrian
  houses: terraced
  line: -43,4 -120,14 -200,8 -290,30 -320,38
- name: Sheep Street
  highway: living_street
  houses: terraced
  line: 42,0 120,12 205,5 300,25
- name: Bridge Street
  highway: living_street
  houses: terraced
  line: -8,-34 -18,-90 -26,-140 -28,-162
- name: Castle Street
  highway: pedestrian
  houses: terraced
  line: 34,36 52,100 62,175 78,225
- name: Church Street
  highway: living_street
  houses: terraced
  line: -38,32 -62,85 -75,170 -70,262
- name: The Quay
  highway: residential
  houses: terraced
  line: -26,-140 60,-156 150,-160 260,-140 320,-108 362,-64
- name: Butter Lane
  highway: pedestrian
  houses: terraced
  line: -40,-26 -110,-55 -205,-68 -280,-48 -345,-50
- name: Fish Street
  highway: pedestrian
  houses: terraced
  line: 36,-30 58,-85 60,-156
- name: Broad Street
  highway: secondary
  houses: terraced
  line: 383,-92 362,-64 345,-40 300,25 272,105 250,190
- name: Mill Lane
  highway: residential
  houses: terraced
  line: -26,-140 -120,-140 -220,-135 -320,-125 -345,-50 -320,38
- name: Silver Street
  highway: residential
  houses: terraced
  line: 52,100 135,84 195,98 272,105
- name: Dyers' Lane
  highway: residential
  houses: terraced
  line: -18,-90 58,-85 135,-72 225,-70 345,-40
- name: Vicarage Lane
  highway: residential
  houses: terraced
  line: -305,130 -225,122 -150,160 -75,170 -5,185 62,175 160,160 250,190
- name: Cooper Street
  highway: residential
  houses: terraced
  line: 160,160 135,84 120,12 135,-72 150,-160
- name: Bell Lane
  highway: residential
  houses: terraced
  line: -120,14 -142,78 -150,160 -160,262
- name: Glovers' Lane
  highway: pedestrian
  houses: terraced
  line: -120,14 -110,-55 -120,-140
- name: Tanners' Row
  highway: residential
  houses: terraced
  line: -225,122 -222,62 -200,8 -205,-68 -220,-135
- name: Pie Corner
  highway: pedestrian
  houses: terraced
  line: -62,85 -100,92 -142,78
- name: Malt Lane
  highway: residential
  houses: terraced
  line: 195,98 205,5 225,-70 260,-140
- name: Town Wall
  highway: tertiary
  houses: terraced
  line: -320,38 -305,130 -250,215 -160,262 -70,262
- name: Church Walk
  highway: footway
  line: -62,85 -20,108 20,104 52,100
- name: Mill Yard
  highway: service
  line: -320,-125 -304,-148

# The castle hill: steps, and a longer step-free drive
- name: Castle Steps
  highway: steps
  step_count: 142
  incline: up
  line: 78,225 92,245 86,264 100,290
- name: Castle Drive
  highway: service
  line: 275,280 250,390 180,432 80,420 42,350 62,305 100,290
- name: Barbican Path
  highway: footway
  line: 100,290 110,316
- name: Rampart Walk
  highway: footway
  line: 100,290 145,286 182,306 196,360 180,432

# Priory Park and Beacon Hill
- name: Priory Road
  highway: secondary
  houses: detached
  line: 300,25 430,18 560,65 680,100
- name: Priory Road
  highway: secondary
  line: 680,100 790,104 1000,150 1350,330 1800,380 2600,700
- name: Castle Hill
  highway: tertiary
  houses: detached
  line: 250,190 275,280
- name: Park Road
  highway: tertiary
  houses: detached
  line: 560,65 612,170 580,290 445,325 275,280
- name: Beacon Road
  highway: residential
  houses: detached
  line: 250,390 350,408 460,420 560,388 580,290
- name: Lime Avenue
  highway: residential
  houses: detached
  line: 445,325 460,420 440,500
- name: Beacon Path
  highway: path
  line: 440,500 460,545 520,565 570,545
- name: Monks' Walk
  highway: footway
  line: 272,105 335,125 375,165 395,235 440,268 445,325
- name: Pond Walk
  highway: footway
  line: 375,165 405,118 460,105 525,135 545,195 505,250 440,268
- name: Rose Walk
  highway: footway
  line: 430,18 440,65 460,105
- name: Chestnut Walk
  highway: footway
  line: 250,190 320,215 395,235
- name: East Walk
  highway: footway
  line: 545,195 580,178 612,170

# Westgate and The Orchards
- name: Westgate Road
  highway: secondary
  houses: terraced
  line: -320,38 -420,62 -540,100
- name: Westgate Road
  highway: secondary
  line: -540,100 -660,120 -800,165 -1000,190 -1400,340 -1900,360 -2600,600
- name: Orchard Road
  highway: tertiary
  houses: detached
  line: -70,262 -85,360 -60,470 -72,530
- name: Orchard Road
  highway: tertiary
  line: -72,530 -95,620 -70,850 -180,1200 -120,1700 -300,2600
- name: Hop Pole Lane
  highway: residential
  houses: detached
  line: -420,62 -430,170 -390,280 -300,350 -190,375 -85,360
- name: School Lane
  highway: residential
  houses: detached
  line: -305,130 -365,158 -430,170 -540,210
- name: Pear Tree Road
  highway: residential
  houses: detached
  line: -540,100 -540,210 -490,295 -390,280
- name: Damson Way
  highway: residential
  houses: detached
  line: -250,215 -288,275 -300,350 -335,425
- name: Pippin Close
  highway: residential
  houses: detached
  line: -160,262 -190,375 -170,455 -60,470
- name: Meadow Lane
  highway: residential
  houses: detached
  line: -420,62 -440,-5 -410,-48 -345,-50
- name: Drovers' Track
  highway: track
  line: -660,120 -650,250 -600,380 -470,450 -335,425

# Overwater
- name: Station Road
  highway: tertiary
  houses: terraced
  line: -32,-218 -35,-250 -20,-330 20,-410 50,-470
- name: Wharf Road
  highway: residential
  houses: terraced
  line: -330,-270 -180,-255 -35,-250 130,-262 300,-240 440,-182
- name: Foundry Road
  highway: secondary
  houses: detached
  line: 417,-148 440,-182 455,-290 400,-400 320,-436 140,-466 50,-470 -150,-455 -350,-430
- name: Foundry Road
  highway: secondary
  line: -350,-430 -600,-385 -800,-410 -1000,-400 -1500,-480 -2000,-430 -2600,-620
- name: Fleece Lane
  highway: unclassified
  line: -350,-430 -400,-500 -395,-770 -250,-1100 -300,-1600 -100,-2600
- name: Hollow Way
  highway: unclassified
  line: -70,850 300,810 720,830 1050,640 1350,330
- name: Albion Terrace
  highway: residential
  houses: terraced
  line: -340,-350 -170,-352 -20,-330 150,-355 310,-335 455,-290
- name: Chapel Street
  highway: residential
  houses: terraced
  line: -180,-255 -170,-352 -150,-455
- name: Brewery Street
  highway: residential
  houses: terraced
  line: 130,-262 150,-355 140,-466
- name: Gas Street
  highway: residential
  houses: detached
  line: 300,-240 310,-335 320,-436
- name: Osier Lane
  highway: residential
  houses: detached
  line: -330,-270 -340,-350 -350,-430
- name: Station Approach
  highway: footway
  line: 50,-470 50,-492
- name: Riverside Walk
  highway: footway
  line: -330,-270 -410,-222 -540,-170 -690,-98
- name: Towpath
  highway: footway
  line: 440,-182 490,-105 560,-52 680,-16
